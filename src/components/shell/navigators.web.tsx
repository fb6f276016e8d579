import {
  Stack,
  TabRouter,
  unstable_createStandardRouterNavigator as createNavigator,
  useIsFocused,
  type NavigatorContentProps,
} from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { TabBar } from './TabBar';

/**
 * A covered screen stays in the page, where the keyboard would still reach it. Hidden this way it
 * keeps its layout: under `display: none` its lists would measure every row as empty and draw more.
 */
function Scene({ shown, children }: { shown: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.hidden]}>
      {children}
    </View>
  );
}

function StackScene({ children }: { children: ReactNode }) {
  return <Scene shown={useIsFocused()}>{children}</Scene>;
}

export function AppStack() {
  return (
    <Stack
      // Under any other presentation, the stack itself gives covered screens `display: none`.
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
    />
  );
}

function TabScenes({ state, descriptors, actions }: NavigatorContentProps<object>) {
  const current = state.routes[state.index];
  const [visited, setVisited] = useState(current ? [current.key] : []);
  if (current && !visited.includes(current.key)) setVisited([...visited, current.key]);
  // On a first visit the bar answers at once, and the screen follows.
  const mounted = useDeferredValue(visited);

  return (
    <>
      <View style={styles.scenes}>
        {mounted.map((key) => (
          <Scene key={key} shown={key === current?.key}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </View>
      <TabBar current={current?.name} onChoose={actions.navigate} />
    </>
  );
}

/** The router's own tabs redraw unused headers and animations, for every tab at each change. */
export const AppTabs = createNavigator(TabScenes, TabRouter);

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  hidden: { zIndex: -1, contentVisibility: 'hidden' } as ViewStyle,
});
