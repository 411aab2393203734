import { parseCapture } from "./parseCapture";

const WEDNESDAY_AFTERNOON = new Date("2027-01-13T14:00");

describe("requests", () => {
  it.each([
    "remind me at 4pm",
    "Could you please remind me at 4pm?",
    "set a reminder for 4pm",
    "I'd like a reminder at 4pm",
    "reminder: 4pm",
    "I need to be reminded at 4pm",
    "notify me at 4pm",
    "remember to stretch at 4pm",
    "don't let me forget the keys at 4pm",
    "at 4pm remind me",
    "remind me at 4pm to test the smoke alarm",
    "remind me at 4pm to ask Jo to wake me",
  ])("sets a standard reminder for %j", (text) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({
      fireAt: "2027-01-13T16:00:00.000Z",
      strength: "standard",
      confidence: 1,
    });
  });

  it.each([
    "alarm 4pm",
    "4pm alarm",
    "nap alarm at 4pm",
    "wake me at 4pm",
    "put on a 4pm alarm",
    "switch my alarm on at 4pm",
    "remind me with an alarm at 4pm",
    "remember to set an alarm for 4pm",
    "add a reminder at 4pm to wake me up",
  ])("sets an alarm for %j", (text) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({ fireAt: "2027-01-13T16:00:00.000Z", strength: "alarm" });
  });

  it.each([
    ["a date alone", "Optician on Friday at 3pm"],
    ["a question", "Did Jo set an alarm for 6?"],
    ["an embedded question", "remind me which alarms are on tomorrow"],
    ["a cancellation", "delete the alarm to wake me at 6"],
    ["a negation", "don't wake me at 6"],
    ["a narration", "She set an alarm for 6 and slept"],
    ["a past event", "Missed alarm on Monday"],
    ["a resemblance", "Pancakes remind me of Sunday"],
    ["a device", "Fire alarm at 10 on Friday"],
    ["a request after the first row", "Sleep tips\nSet an alarm for 7am every day"],
  ])("keeps %s as a plain note", (_kind, text) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({ title: "", body: text, fireAt: null, confidence: 1 });
  });
});

describe("titles", () => {
  it.each([
    ["remind me at 5 to call the plumber", "call the plumber"],
    ["Remind me to Call Dr O’Neil tomorrow at 5, please.", "Call Dr O’Neil"],
    ["remind me tomorrow to post the form at 5", "post the form"],
    ["vet tomorrow at 3, remind me", "vet"],
    ["set a swimming alarm for 6 every Monday", "swimming"],
    ["set an alarm to wake me up at 6", ""],
    ["wake me with an alarm at 6", ""],
    ["add a “time to go” alarm for 6", "“time to go”"],
    ["remind me about quiz night on Friday", "quiz night"],
    ["remind me to sit in the sun at 3", "sit in the sun"],
    ["remind me to book a table for 2 tomorrow", "book a table for 2"],
    ["remind me to run for 30 minutes at 6pm", "run for 30 minutes"],
    ["remind me to raise the dose from 5 to 10 tomorrow", "raise the dose from 5 to 10"],
    ["remind me to take vitamin A every morning", "take vitamin A"],
    ["remind me to pay the monthly fee tomorrow", "pay the monthly fee"],
    ["remind me to meet Jo at 10 Mill Lane tomorrow", "meet Jo at 10 Mill Lane"],
    ["remind me to visit the 5th floor at 5", "visit the 5th floor"],
    ["remind me to open https://example.com/friday?t=3pm at 5", "open https://example.com/friday?t=3pm"],
    ["remind me at 5 to say thanks", "say thanks"],
    ["remind me at 5 to buy 寿司 for 👨‍👩‍👧", "buy 寿司 for 👨‍👩‍👧"],
  ])("titles %j as %j", (text, expectedTitle) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({ title: expectedTitle, body: "" });
  });

  it.each([
    ["remind me at 5 to book a taxi for 8pm", "book a taxi for 8pm"],
    ["remind me at 5 to buy tickets for Friday", "buy tickets for Friday"],
    ["remind me at 5 about tomorrow's exam", "tomorrow's exam"],
    ["remind me about my 5pm class", "my 5pm class"],
    ["remind me to leave at 5 instead of Friday at 6", "leave instead of Friday at 6"],
  ])("keeps the time that describes the task of %j", (text, expectedTitle) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({ title: expectedTitle, fireAt: "2027-01-13T17:00:00.000Z" });
  });
});

describe("requests that one reminder cannot hold", () => {
  it.each([
    ["remind me to descale the kettle", null],
    ["add three alarms", null],
    ["remind me today to descale the kettle", null],
    ["remind me every month to read the meter", "every month"],
    ["remind me Every Other Monday about the bins", "Every Other Monday"],
    ["remind me twice a day to stretch", "twice a day"],
    ["alarm at 8am and 8pm", "at 8am and 8pm"],
    ["remind me at 8am to stretch and again at 8pm", "at 8am to stretch and again at 8pm"],
    ["alarm on Monday and Friday at 7", "on Monday and Friday at 7"],
    ["alarm every day at 7 for 2 weeks", "every day at 7 for 2 weeks"],
    ["alarm daily at 7 until Friday", "daily at 7 until Friday"],
    ["alarm every day next week", "every day next week"],
    ["remind me 10 minutes before the match", "10 minutes before"],
    ["wake me tomorrow at sunrise", "tomorrow at sunrise"],
    ["remind me at 25:00", "at 25:00"],
    ["remind me on 30 February", "on 30 February"],
    ["remind me on 3/4", "on 3/4"],
    ["remind me today at 9am", "today at 9am"],
    ["remind me yesterday at 5", "yesterday at 5"],
    ["remind me at 5pm EST\nwebinar", "at 5pm EST"],
  ])("keeps the whole of %j and reports %j", (text, expectedPhrase) => {
    expect(parseCapture(text, WEDNESDAY_AFTERNOON)).toMatchObject({
      title: "",
      body: text,
      fireAt: null,
      repeat: "none",
      confidence: 0.3,
      unparsedPhrase: expectedPhrase,
    });
  });
});
