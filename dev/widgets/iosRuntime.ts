import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import type { ColorScheme } from '@/lib/theme/palette';
import type { WidgetSize } from '@/lib/widget/view';
import type { IosTimelineEntry, IosWidgetProps } from '@/widgets/ios/timeline';

const BUILD_SCRIPT_PATH = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
const BUNDLE_PATH = 'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle';
const LAYOUT_PATH = 'widgets/ios/IosWidgetLayout.tsx';
const FAMILIES = { small: 'systemSmall', medium: 'systemMedium', large: 'systemLarge' };

export interface IosNode {
  type: string;
  props: {
    children?: unknown;
    modifiers?: ({ $type: string } & Record<string, unknown>)[];
    text?: string;
    destination?: string;
    spacing?: number;
    alignment?: string;
    cornerRadius?: number;
  };
}

/** Returns the JavaScript runtime that Xcode embeds in the widget extension, building it on first use. */
function readRuntimeBundle(): string {
  if (!existsSync(BUNDLE_PATH)) {
    const env = { ...process.env, APP_VARIANT: 'development', EXPO_OFFLINE: '1' };
    execFileSync(process.execPath, [BUILD_SCRIPT_PATH], { env: { ...env, NODE_ENV: 'production' } });
  }
  return readFileSync(BUNDLE_PATH, 'utf8');
}

/** Returns the string into which a release build compiles the layout function. */
function compileLayout(): string {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false };
  const code = transformFileSync(LAYOUT_PATH, { caller, envName: 'production' })?.code ?? '';
  const moduleExports = { IosWidgetLayout: '' };
  vm.runInNewContext(code, { exports: moduleExports, require: () => ({}) });
  return moduleExports.IosWidgetLayout;
}

let context: vm.Context | undefined;

/** Evaluates the layout as the widget extension does: in a bare context that has only the runtime. */
export function renderIosTree(props: IosWidgetProps, size: WidgetSize, colorScheme: ColorScheme): IosNode {
  if (!context) {
    context = vm.createContext();
    vm.runInContext(readRuntimeBundle(), context);
    context.__expoWidgetLayout = vm.runInContext(`(${compileLayout()})`, context);
  }
  return context.__expoWidgetRender(props, { widgetFamily: FAMILIES[size], colorScheme });
}

/** Returns the props that WidgetKit shows at `time`: those of the latest entry that is not after it. */
export function getPropsAt(timeline: IosTimelineEntry[], time: number): IosWidgetProps {
  return timeline.findLast((entry) => entry.date.getTime() <= time)?.props ?? {};
}

/** Like the extension, skips children that are not nodes, such as `false`. */
export function listIosChildren(node: IosNode): IosNode[] {
  const children: unknown[] = [node.props.children].flat(Infinity);
  return children.filter((child): child is IosNode => typeof child === 'object' && child !== null);
}
