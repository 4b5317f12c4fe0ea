import Svg, { G, Path, Rect } from 'react-native-svg';

const COLORS = { land: '#eeece6', park: '#d5e8cf', water: '#bfdcf0', road: '#ffffff' };

const STREETS = Array.from({ length: 22 }, (_, index) => index * 44 - 140)
  .map((offset) => `M${offset} -140V800M-200 ${offset}H600`)
  .join('');

/** An invented town. It does not move with the map. */
export function MapBackdrop() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 640" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={640} fill={COLORS.land} />
      <G transform="rotate(-12 200 320)">
        <Path d={STREETS} stroke={COLORS.road} strokeWidth={3} />
        <Path d="M38 126h128v84H38ZM258 258h84v84h-84ZM82 478h128v84H82Z" fill={COLORS.park} />
        <Path d="M212-140V800M-200 256H600M-200 564H600" stroke={COLORS.road} strokeWidth={8} />
      </G>
      <Path
        d="M-20 340C70 310 110 410 210 415S340 470 420 430"
        fill="none"
        stroke={COLORS.water}
        strokeWidth={18}
      />
    </Svg>
  );
}
