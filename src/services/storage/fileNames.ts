// Leaves room for an extension within the 255 bytes that file systems allow.
const MAX_STEM_BYTES = 200;

export function extensionOf(name: string) {
  return /\.([a-z0-9]{1,10})$/i.exec(name)?.[1]?.toLowerCase() ?? "";
}

/** A user's name for a file, made safe to write on any system and ending in `extension`. */
export function safeFileName(name: string, extension: string) {
  const suffix = extension ? `.${extension}` : "";
  const stem = suffix && name.toLowerCase().endsWith(suffix) ? name.slice(0, -suffix.length) : name;
  const characters = Array.from(stem.replace(/[\u0000-\u001f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/g, "_"));
  while (new TextEncoder().encode(characters.join("")).length > MAX_STEM_BYTES) characters.pop();
  const clean = characters.join("").replace(/^[.\s]+|[.\s]+$/g, "") || "file";
  return `${/^(con|prn|aux|nul|com\d|lpt\d)$/i.test(clean) ? `${clean}_` : clean}${suffix}`;
}
