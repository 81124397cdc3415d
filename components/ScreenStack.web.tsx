import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  StackRouter,
} from 'expo-router';

import StackedScreen from './StackedScreen.web';

/**
 * In a browser the router's own stack takes covered screens out of the layout, so their lists lose
 * their place. This one only hides them.
 */
function StackedScreens({ state, descriptors }: NavigatorContentProps<object>) {
  return state.routes.map(({ key }, index) => (
    <StackedScreen key={key} isOnTop={index === state.index}>
      {descriptors[key]?.render()}
    </StackedScreen>
  ));
}

export default createStandardRouterNavigator(StackedScreens, StackRouter);
