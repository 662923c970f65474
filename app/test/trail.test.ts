import { describe, expect, it } from "vitest";
import { extendTrail, LONGEST_TRAIL, type Step } from "../navigation/trail";

const walk = (...places: string[]) =>
  places
    .map((place) => place.split("/"))
    .map(([name, section]) => ({ name, params: { section } }) as Step)
    .reduce<Step[]>((trail, step) => extendTrail(trail, step), [])
    .map(({ name, params }) => (params?.section ? `${name}/${params.section}` : name));

describe("where Back leads", () => {
  it.each([
    ["Till Tabs Till", "Till Tabs Till"],
    ["Till Till", "Till"],
    ["Till Split Pay", "Till Split Pay"],
    ["Till Split Pay Split", "Till Split"],
    ["Tabs Till Split Pay Till", "Tabs Till"],
    ["Tabs Bill Till", "Tabs Till"],
    ["Pay Till", "Till"],
    ["Manage Manage/staff Manage/venue", "Manage Manage/staff Manage/venue"],
  ])("after %s is %s", (visited, kept) => {
    expect(walk(...visited.split(" ")).join(" ")).toBe(kept);
  });

  it("stays short on a till that runs for days", () => {
    const trail = walk(
      ...Array.from({ length: 2000 }, () => ["Tabs", "Till", "Pay", "Till"]).flat(),
    );
    expect(trail.length).toBeLessThanOrEqual(LONGEST_TRAIL);
    expect(trail.slice(-2)).toEqual(["Tabs", "Till"]);
  });
});
