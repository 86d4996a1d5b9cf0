import { decodeBuffer } from "encoding-sniffer";
import MIMEType from "whatwg-mimetype";

/** A byte-order mark wins, then the declared character set. With neither it is UTF-8. */
export function decodeText(bytes: Buffer, charset = "utf-8"): string {
  return decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: "utf-8" });
}

/** The same for HTML, which can also declare it in a `<meta>` tag. */
export function decodePage(bytes: Buffer, charset?: string): string {
  return decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: "utf-8", maxBytes: 8192 });
}

export function declaredCharset(contentType = ""): string | undefined {
  return MIMEType.parse(contentType)?.parameters.get("charset");
}

export function isCharset(name: string): boolean {
  try {
    return Boolean(new TextDecoder(name));
  } catch {
    return false;
  }
}
