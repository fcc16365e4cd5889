import { buildTheme, type ColorName } from './themes';
import { variableOf } from './use-colors.web';

const SPECIAL: Partial<Record<ColorName, string>> = { accent: 'LinkText', rule: 'GrayText' };

/**
 * Left alone, a high-contrast palette wipes every fill, and with it all that shows what is chosen.
 * This paints the theme in the palette's own colours, so that the shapes stay.
 */
export function followForcedColors(): void {
  const { colors, washes } = buildTheme('coral', 'light');
  const names = (Object.keys(colors) as ColorName[]).filter((name) => name !== 'scrim');
  const values = [
    ...names.map((name) => {
      const color = SPECIAL[name] ?? (name in washes ? 'CanvasText' : 'Canvas');
      return `${variableOf(name)}: ${color}`;
    }),
    ...Object.keys(washes).map((name) => `--washes-${name}: Canvas`),
  ];
  document.head.appendChild(document.createElement('style')).textContent =
    `@media (forced-colors: active) { body { forced-color-adjust: none; ${values.join('; ')} } }`;
}
