import { parentPort, workerData } from "node:worker_threads";
import { buildMerkleTree } from "./merkle-tree";

parentPort?.postMessage(buildMerkleTree(workerData));
