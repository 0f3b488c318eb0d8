import fc from "fast-check";
import { expect, test } from "vitest";

import { safeFileName } from "./fileNames";

test.each([
  ["Rent 2027", "Rent 2027.pdf"],
  ["Rent.PDF", "Rent.pdf"],
  ["../../a/b", "_.._a_b.pdf"],
  ["...", "file.pdf"],
  ["NUL", "NUL_.pdf"],
  ["領収書", "領収書.pdf"]
])("%s is saved as %s", (name, safe) => {
  expect(safeFileName(name, "pdf")).toBe(safe);
});

test("any name becomes one short, visible file name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (name) => {
      const safe = safeFileName(name, "pdf");
      expect(safe).toMatch(/^[^./\\][^/\\\0]*\.pdf$/);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
    })
  );
});
