import fc from "fast-check";

import { parseCapture } from "./parseCapture";

const RUN_OPTIONS = { seed: 20270113, numRuns: 1_000 };
const OPENINGS = ["", "remind me ", "alarm ", "wake me at ", "list: ", "list: tea, remind me ", "- "];
const FRAGMENTS = [
  ..."at|on|in|for|to|and|every|next|the|before|except|starting|until|half past|quarter to|am|pm".split("|"),
  ..."today|tonight|tomorrow|Friday|weekdays|daily|weekly|morning|midnight|February|31st|minutes|hours|days|years".split("|"),
  ..."0|5|12|24|29|1:30|24:00|99:99|25/12|2027-02-30|99999999999|,|;|:|\n|\r\n|\n- |\n[x] |😀".split("|"),
];

const fragmentArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constantFrom(...FRAGMENTS) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);
const textArbitrary = fc
  .tuple(fc.constantFrom(...OPENINGS), fc.array(fragmentArbitrary, { maxLength: 8 }), fc.constantFrom(1, 1, 1, 1, 15, 900))
  .map(([opening, fragments, repeatCount]) => opening + `${fragments.join(" ")} `.repeat(repeatCount));
const nowArbitrary = fc.date({ min: new Date("2026-01-01"), max: new Date("2030-01-01"), noInvalidDate: true });

it("respects every limit and splits no surrogate pair", () => {
  fc.assert(
    fc.property(textArbitrary, nowArbitrary, (text, now) => {
      const { title, body, lines } = parseCapture(text, now);

      expect(title.length).toBeLessThanOrEqual(200);
      expect(body.length).toBeLessThanOrEqual(lines.length > 0 ? 0 : 20_000);
      expect(lines.length).toBeLessThanOrEqual(1_000);
      expect(lines.filter((line) => line === "" || line.length > 500)).toEqual([]);
      expect([title, body, ...lines].join(" ").isWellFormed()).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

it("returns a consistent schedule after now, or none", () => {
  fc.assert(
    fc.property(textArbitrary, nowArbitrary, (text, now) => {
      const { fireAt, repeat, weekdays } = parseCapture(text, now);

      expect(fireAt === null ? repeat === "none" : new Date(fireAt) > now).toBe(true);
      expect(weekdays.length > 0).toBe(repeat === "weekly");
    }),
    RUN_OPTIONS,
  );
});

it("keeps every word that is not request or time wording", () => {
  const wordsArbitrary = fc.array(fc.oneof(fragmentArbitrary, fc.constant("zebra")), { maxLength: 12 });

  fc.assert(
    fc.property(fc.constantFrom(...OPENINGS), wordsArbitrary, nowArbitrary, (opening, words, now) => {
      const text = opening + words.join(" ");

      const { title, body, lines } = parseCapture(text, now);

      expect([title, body, ...lines].join(" ").match(/zebra/g)).toEqual(text.match(/zebra/g));
    }),
    RUN_OPTIONS,
  );
});
