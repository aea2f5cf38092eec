import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { LANGUAGES, type Language } from '@/lib/domain/records';
import type { ColorScheme } from '@/lib/theme/palette';
import type { WidgetSize } from '@/lib/widget/view';
import { buildIosTimeline } from '@/widgets/ios/timeline';

import { ANDROID_WIDGETS, renderAndroidTree } from './androidRuntime';
import { AndroidTree } from './AndroidTree';
import { getPropsAt, renderIosTree } from './iosRuntime';
import { IosTree } from './IosTree';
import { createSampleStates, type WidgetState } from './sampleStates';

const SIZES: WidgetSize[] = ['small', 'medium', 'large'];
const WALLPAPER_COLORS = { light: '#55617E', dark: '#0A0C12' };
const FONT_FILES = {
  400: 'Pretendard-Regular.otf',
  600: 'Pretendard-SemiBold.otf',
  700: 'Pretendard-Bold.otf',
};

/** Sizes in points on a 390-point iPhone. */
const IOS_DIMENSIONS = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

const STYLE_SHEET = `
  * { box-sizing: border-box }
  body { margin: 0; font-family: Pretendard, sans-serif; word-break: keep-all }
  section { display: grid; grid-template-columns: repeat(4, auto); gap: 32px; width: max-content; padding: 24px }
  figure { display: grid; gap: 16px; align-content: start; margin: 0; color: #fff }
  .singleLine { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  ${Object.entries(FONT_FILES)
    .map(([weight, fileName]) => {
      const url = pathToFileURL(path.resolve('assets/fonts', fileName));
      return `@font-face { font-family: Pretendard; font-weight: ${weight}; src: url(${url}) }`;
    })
    .join('\n')}`;

interface WidgetProps {
  state: WidgetState;
  size: WidgetSize;
  colorScheme: ColorScheme;
}

function IosWidget({ state, size, colorScheme }: WidgetProps) {
  const props = getPropsAt(buildIosTimeline(state.snapshot, state.writtenAt), state.now);
  return (
    <div style={{ ...IOS_DIMENSIONS[size], display: 'flex', borderRadius: 22, overflow: 'hidden' }}>
      <IosTree node={renderIosTree(props, size, colorScheme)} parentAxis="row" />
    </div>
  );
}

function AndroidWidget({ state, size, colorScheme }: WidgetProps) {
  const { width, height } = ANDROID_WIDGETS[size];
  return (
    <div data-size={size} style={{ width, height, overflow: 'hidden' }}>
      <AndroidTree node={renderAndroidTree(state.snapshot, state.now, size, colorScheme)} />
    </div>
  );
}

const WIDGET_COMPONENTS = { ios: IosWidget, android: AndroidWidget };

function Sheet(props: { platform: 'ios' | 'android'; language: Language; colorScheme: ColorScheme }) {
  const { platform, language, colorScheme } = props;
  const Widget = WIDGET_COMPONENTS[platform];
  return (
    <section
      id={`${platform}-${language}-${colorScheme}`}
      style={{ background: WALLPAPER_COLORS[colorScheme] }}
    >
      {Object.entries(createSampleStates(language)).map(([name, state]) => (
        <figure key={name} data-state={name}>
          <figcaption>{name}</figcaption>
          {SIZES.map((size) => (
            <Widget key={size} state={state} size={size} colorScheme={colorScheme} />
          ))}
        </figure>
      ))}
    </section>
  );
}

/** One section per platform, language and colour scheme, each with every state in every size. */
export function GalleryPage(): React.JSX.Element {
  return (
    <html>
      <head>
        <meta charSet="utf-8" />
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        {(['ios', 'android'] as const).map((platform) =>
          LANGUAGES.map((language) => (
            <div key={language}>
              <Sheet platform={platform} language={language} colorScheme="light" />
              <Sheet platform={platform} language={language} colorScheme="dark" />
            </div>
          )),
        )}
      </body>
    </html>
  );
}
