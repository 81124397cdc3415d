import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  StackRouter,
} from 'expo-router';
import { StyleSheet, View } from 'react-native';

/**
 * In a browser the router's own stack takes covered screens out of the layout, so their lists lose
 * their place. This one only hides them.
 */
function StackedScreens({ state, descriptors }: NavigatorContentProps<object>) {
  return state.routes.map(({ key }, index) => (
    <View key={key} style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}>
      {descriptors[key]?.render()}
    </View>
  ));
}

export default createStandardRouterNavigator(StackedScreens, StackRouter);

const styles = StyleSheet.create({
  covered: { visibility: 'hidden' },
});
