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
import { selectRingingAlarms } from "@/store/reminders/reminderSelectors";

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
    if (activeRecordingRef.current !== null) return null;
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

  const isStartRequested = useAppSelector(({ launch }) => launch.isRecordingRequested);
  const handleStartRequest = useEffectEvent(startRecording);
  useEffect(() => {
    if (!isStartRequested) return;
    dispatch(recordingRequestConsumed());
    handleStartRequest();
  }, [dispatch, isStartRequested]);

  // The cleanup runs when an alarm starts, another screen covers this one, or this one unmounts.
  const isScreenFocused = useIsFocused();
  const isAlarmRinging = useAppSelector((rootState) => selectRingingAlarms(rootState).length > 0);
  const handleInterruption = useEffectEvent(saveRecording);
  useEffect(() => {
    if (isScreenFocused && !isAlarmRinging) return () => handleInterruption();
  }, [isScreenFocused, isAlarmRinging]);

  useAppActiveChange(async (isActive) => {
    if (!isActive) saveRecording();
    else if (state.phase === "denied" && (await permissions.getMicrophoneStatus()) === "granted") setState({ phase: "ready" });
  });

  return { state, startRecording, saveRecording, discardRecording };
}
