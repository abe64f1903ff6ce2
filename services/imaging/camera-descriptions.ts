/** What cameras write into every photo's description. Editors copy it from EXIF to IPTC and XMP. */
const CAMERA_DESCRIPTION_PATTERNS = [
  // Olympus, Kodak, Sony and Samsung: the brand.
  /^([A-Z]+ )*(DIGITAL CAMERA|Digital Still Camera)$/,
  /^(SONY DSC|SAMSUNG CSC|SAMSUNG CAMERA PICTURES)$/,
  // DJI and GoPro: the path on the memory card, or a placeholder.
  /^(DCIM[\\/]\S+|default)$/,
  // Huawei and Oppo: the code of the shooting mode.
  /^(_cuva|bsh|btr|cof|dav|hdr|mde|ptr|rhdr|sdr|(oplus|oppo)_\d+)$/,
];

/** Such a description would become the photo's caption in a report. */
export function isCameraDescription(description: string): boolean {
  return CAMERA_DESCRIPTION_PATTERNS.some((pattern) => pattern.test(description));
}
