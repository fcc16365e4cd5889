import { UnistylesRuntime } from 'react-native-unistyles';

// In a browser, Unistyles works out a view's class anew at every render, makes a class of every
// position and every frame of an animation, and writes its whole style sheet again whenever a class
// comes or goes. That was most of the time of a save or a scroll. It has no setting for any of it,
// so this folder reaches into the version that we pin.

/** The parts of `react-native-unistyles/src/web` that are used. */
interface Services {
  shadowRegistry: {
    addStyles(styles: readonly object[], forChild?: boolean): Record<string, string>;
    add(): void;
    remove(): void;
  };
  registry: {
    css: {
      styleTag: HTMLStyleElement;
      themesCSS: Map<string, string>;
      getStyles(): string;
      reset(): void;
      recreate(): void;
    };
  };
}

export const services = (): Services =>
  (UnistylesRuntime as unknown as { services: Services }).services;
