import path from 'node:path';
import vm from 'node:vm';

import { build, stop } from 'esbuild';

export const WIDGETS_PACKAGE_DIRECTORY = path.resolve(__dirname, '../../node_modules/expo-widgets');

/** The substitutions of expo-widgets' own Metro config. */
const STUBS_BY_PACKAGE = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

export interface WidgetNode {
  type: string;
  props: Record<string, any>;
}

/** The other React Native packages are empty modules in the widget runtime. */
function requireStub(specifier: string): object {
  const stubName = STUBS_BY_PACKAGE[specifier];
  return stubName === undefined ? {} : require(`${WIDGETS_PACKAGE_DIRECTORY}/bundle/${stubName}`);
}

/** Uses esbuild, which takes a fraction of Metro's time for the same source. */
async function bundleRuntime(platform: 'android' | 'ios'): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(WIDGETS_PACKAGE_DIRECTORY, 'bundle/index.ts')],
    bundle: true,
    write: false,
    define: { __DEV__: 'false' },
    resolveExtensions: [`.${platform}.ts`, `.${platform}.js`, '.ts', '.js'],
    external: [...Object.keys(STUBS_BY_PACKAGE), 'react-native-*'],
  });
  await stop();
  return outputFiles[0].text;
}

/** Loads expo-widgets' runtime into an empty context, as the widget's process does. */
export async function createWidgetRuntime(platform: 'android' | 'ios') {
  const context = vm.createContext({ require: requireStub });
  vm.runInContext(await bundleRuntime(platform), context);
  delete context.require;

  return {
    /** `layout` and `props` are the values that the app passed to the native module. */
    renderLayout(layout: string, props: object, environment: object, nowMs = 0): WidgetNode {
      const renderArguments = JSON.stringify([props, environment]);
      return vm.runInContext(
        `Date.now = () => ${nowMs};
         __expoWidgetLayout = (${layout});
         __expoWidgetRender(...${renderArguments})`,
        context,
      );
    },
  };
}

/** Returns `node` and its descendants, depth first. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat().filter((child) => child?.type !== undefined);
  return [node, ...children.flatMap(listNodes)];
}

export function findModifier(node: WidgetNode, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
