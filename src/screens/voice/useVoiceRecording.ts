import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MAX_RECORDING_DURATION_SEC } from "@/domain/notes/note";
import { useAppActiveChange } from "@/hooks/useAppActiveChange";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import type { Recording } from "@/services/VoiceRecorder";
import { recordingRequestConsumed } from "@/store/launch/launchSlice";
import { createVoiceNote } from "@/store/notes/captureThunks";
import { requestMicrophone } from "@/store/permissions/permissionThunks";
import { selectIsAlarmRinging } from "@/store/reminders/reminderSelectors";

type RecorderState =
  | { phase: "ready" | "denied" | "failed" | "discarded" }
  | { phase: "recording"; recording: Recording }
  | { phase: "saved"; noteId: string };

/** The recorder's state machine. Whatever interrupts a recording saves it; only `discardRecording` loses it. */
export function useVoiceRecording() {
  const dispatch = useAppDispatch();
  const { permissions, voiceRecorder } = useServices();
  const [state, setState] = useState<RecorderState>({ phase: "ready" });
  /** Changes synchronously, so that two interruptions in one frame cannot start or end a recording twice. */
  const activeRecordingRef = useRef<Recording | "starting" | null>(null);
  /** False while an alarm or another screen covers the recorder, and after it unmounts. The microphone then stays closed. */
  const isVisibleRef = useRef(false);

  function takeActiveRecording(): Recording | null {
    const recording = activeRecordingRef.current;
    activeRecordingRef.current = null;
    return recording === "starting" ? null : recording;
  }

  function handleFailure(error: unknown): void {
    console.warn("Recording failed", error);
    activeRecordingRef.current = null;
    setState({ phase: "failed" });
  }

  async function openMicrophone(): Promise<RecorderState | null> {
    if (!(await dispatch(requestMicrophone()))) return { phase: "denied" };
    if (!isVisibleRef.current || activeRecordingRef.current !== null) return null;
    activeRecordingRef.current = "starting";
    const recording = await voiceRecorder.startRecording(MAX_RECORDING_DURATION_SEC);
    if (activeRecordingRef.current !== "starting") {
      await recording.discard();
      return null;
    }
    activeRecordingRef.current = recording;
    return { phase: "recording", recording };
  }

  function startRecording(): void {
    openMicrophone().then((nextState) => nextState && setState(nextState), handleFailure);
  }

  function saveRecording(): void {
    const recording = takeActiveRecording();
    if (recording) dispatch(createVoiceNote(recording)).then((noteId) => setState({ phase: "saved", noteId }), handleFailure);
  }

  function discardRecording(): void {
    takeActiveRecording()
      ?.discard()
      .then(() => setState({ phase: "discarded" }), handleFailure);
  }

  const isScreenFocused = useIsFocused();
  const isVisible = !useAppSelector(selectIsAlarmRinging) && isScreenFocused;
  const handleInterruption = useEffectEvent(saveRecording);
  useEffect(() => {
    if (!isVisible) return;
    isVisibleRef.current = true;
    return () => {
      isVisibleRef.current = false;
      handleInterruption();
    };
  }, [isVisible]);

  const isStartRequested = useAppSelector(({ launch }) => launch.isRecordingRequested);
  const handleStartRequest = useEffectEvent(startRecording);
  useEffect(() => {
    if (!isStartRequested || !isScreenFocused) return;
    dispatch(recordingRequestConsumed());
    handleStartRequest();
  }, [dispatch, isStartRequested, isScreenFocused]);

  useAppActiveChange(async (isActive) => {
    if (!isActive) saveRecording();
    else if (state.phase === "denied" && (await permissions.getMicrophoneStatus()) === "granted") setState({ phase: "ready" });
  });

  return { state, startRecording, saveRecording, discardRecording };
}
