import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

/** The root of every screen. `statusBarStyle` is 'light' over a `BrandBand`. */
export function Screen({ background = 'page', statusBarStyle = 'dark', children }) {
  const isFocused = useIsFocused();
  return (
    <View className={clsx('flex-1', background === 'page' ? 'bg-page' : 'bg-surface')}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}
