import { createRandom } from "@/dev/random";
import type { Size } from "@/utils/size";
import { SCENES } from "./scenes";

export interface Scene extends Size {
  name: keyof typeof SCENES;
  seed: number;
}

const SVG_DEFINITIONS = `
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5d9bd8"/><stop offset=".75" stop-color="#dcebf3"/></linearGradient>
<linearGradient id="glass" x2="1" y2="1"><stop stop-color="#8fb4cc"/><stop offset="1" stop-color="#22333f"/></linearGradient>
<linearGradient id="metal" x2="0" y2="1"><stop stop-color="#fbfaf7"/><stop offset="1" stop-color="#b3b3ae"/></linearGradient>
<linearGradient id="dent" x2="0" y2="1"><stop stop-color="#77776f"/><stop offset="1" stop-color="#fff"/></linearGradient>
<radialGradient id="vignette" r=".8"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/></radialGradient>
<filter id="blur" y="-50%" height="200%"><feGaussianBlur stdDeviation="5"/></filter>
<filter id="rough"><feTurbulence baseFrequency=".3"/><feDisplacementMap in="SourceGraphic" scale="4"/></filter>
<filter id="warp" y="-30%" height="170%"><feTurbulence baseFrequency=".025" numOctaves="2"/><feDisplacementMap in="SourceGraphic" scale="30"/></filter>
<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="1.4"/><feColorMatrix type="saturate" values="0"/></filter>
<pattern id="texture" width="50" height="50" patternUnits="userSpaceOnUse"><rect width="50" height="50" filter="url(#grain)"/></pattern>`;

export function createSceneUri({ name, seed, width, height }: Scene): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
<defs>${SVG_DEFINITIONS}</defs>${SCENES[name](createRandom(seed))}
<rect width="400" height="300" fill="url(#texture)" opacity=".55" style="mix-blend-mode:overlay"/>
<rect width="400" height="300" fill="url(#vignette)"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export async function renderSceneJpeg(scene: Scene): Promise<Uint8Array> {
  const image = new Image();
  image.src = createSceneUri(scene);
  await image.decode();
  const canvas = new OffscreenCanvas(scene.width, scene.height);
  canvas.getContext("2d", { willReadFrequently: true })?.drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
