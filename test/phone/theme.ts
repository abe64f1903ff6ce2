import { readFileSync } from "node:fs";
import { Uniwind } from "uniwind";

// Only Metro compiles theme.css. Class names have no effect without it, but the color variables must exist.
const colors = [...readFileSync("theme.css", "utf8").matchAll(/(--color-[\w-]+): (#\w+)/g)].map((match) =>
  match.slice(1),
);

for (const theme of ["light", "dark"]) {
  Uniwind.updateCSSVariables(theme, { ...Object.fromEntries(colors), "--color-white": "#ffffff" });
}
