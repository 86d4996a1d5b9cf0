import type { Page } from "@playwright/test";
import { typeScale } from "../../mobile/src/constants/tokens";

export const TEXT_SCALE = 2;

/** As a phone's text size setting does: words grow, and icons and boxes do not. */
export function enlargeText(page: Page) {
  const grown = ({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) =>
    `{ font-size: ${fontSize * TEXT_SCALE}px !important; line-height: ${lineHeight * TEXT_SCALE}px !important }`;
  const rules = Object.values(typeScale).map(
    (type) => `[style*="font-size: ${type.fontSize}px"]:not([style*="ionicons"], [role=tab] *) ${grown(type)}`,
  );
  return page.addInitScript(
    (css) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(css);
      document.adoptedStyleSheets = [sheet];
    },
    [...rules, `input, textarea ${grown(typeScale.body)}`].join("\n"),
  );
}
