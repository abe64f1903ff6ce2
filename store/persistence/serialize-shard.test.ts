import { expect, it } from "vitest";
import { serializeShard } from "./shards";

const mostlyAsciiShard = { photo: { caption: `${"hail ".repeat(40)}façade \\屋根 🏠` } };

it("writes a mostly ASCII shard as pure ASCII", () => {
  expect(serializeShard(mostlyAsciiShard)).toMatch(/^[ -~]+$/);
});

it("writes escapes that parse back to the same text", () => {
  expect(JSON.parse(serializeShard(mostlyAsciiShard))).toEqual(mostlyAsciiShard);
});

it("does not escape a shard that escaping would inflate", () => {
  const shard = { photo: { caption: "سقف ".repeat(40) } };

  expect(serializeShard(shard)).toBe(JSON.stringify(shard));
});
