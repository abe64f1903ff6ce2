import { readdirSync } from "node:fs";
import path from "node:path";

const MODULES_DIRECTORY = path.join(import.meta.dirname, "modules");

/** Each file in modules/ replaces the package of its name. A "+" in the name stands for "/". */
export const MODULE_ALIASES = Object.fromEntries(
  readdirSync(MODULES_DIRECTORY).map((fileName) => [
    `^${path.parse(fileName).name.replace("+", "/")}$`,
    path.join(MODULES_DIRECTORY, fileName),
  ]),
);
