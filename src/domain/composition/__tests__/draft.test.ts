import { createTestDraft } from "@test/records";

import { createDraft, reconcileDraft } from "../draft";
import { createFirstVersion } from "../versions";

const SAVED = createFirstVersion("id", createTestDraft().content, 0);
const UNCHANGED = createDraft(SAVED);
const CHANGED = { ...UNCHANGED, content: { ...UNCHANGED.content, bpm: 100 } };

test("a draft without changes follows a newer version", () => {
  expect(reconcileDraft(UNCHANGED, { ...SAVED, bpm: 120 })?.content.bpm).toBe(120);
});

test("a changed draft keeps its music and its base when a newer version arrives", () => {
  expect(reconcileDraft(CHANGED, { ...SAVED, bpm: 120 })).toEqual(CHANGED);
});

test("a changed draft follows a rename", () => {
  expect(reconcileDraft(CHANGED, { ...SAVED, name: "Monday" })?.content).toMatchObject({
    name: "Monday",
    bpm: 100,
  });
});

test("a draft without changes closes when its composition is deleted", () => {
  expect(reconcileDraft(UNCHANGED, undefined)).toBeNull();
});

test("a changed draft becomes a new one when its composition is deleted", () => {
  expect(reconcileDraft(CHANGED, undefined)).toEqual({ id: "id", content: CHANGED.content });
});
