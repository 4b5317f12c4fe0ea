import { View } from 'react-native';

/** @param {{ progress: number }} props `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-brand" style={{ width: `${percentage}%` }} />
    </View>
  );
}
