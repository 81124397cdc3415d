import { Stack } from 'expo-router';

export default function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
