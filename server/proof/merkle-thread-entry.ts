import { parentPort, workerData } from "node:worker_threads";
import { buildMerkleProofs } from "./merkle-tree";

parentPort?.postMessage(buildMerkleProofs(workerData));
