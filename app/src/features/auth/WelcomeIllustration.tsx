import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const WIDTH = 360;
const HEIGHT = 216;
const LANE_RADII = [318, 304, 290];

// The panel behind the illustration is night blue in both themes, so its palette is fixed.
const PALETTE = {
  track: '#3B4FD0',
  ink: '#161B26',
  white: '#FFFFFF',
  yellow: '#FFD45E',
  pink: '#FF9EC4',
  palePink: '#FFD9E8',
  coral: '#FF7A66',
  mint: '#6BD4B4',
  lavender: '#9DABFF',
  lightSkin: '#FFD9BE',
  mediumSkin: '#F0B98D',
  darkSkin: '#C98A5E',
  redHair: '#D9772F',
  brownHair: '#7A4A2B',
};

function Head({
  x,
  y,
  skin,
  children,
}: {
  x: number;
  y: number;
  skin: string;
  children: ReactNode;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={14} fill={skin} />
      {children}
      <Path d="M-5 1v1M5 1v1" stroke={PALETTE.ink} strokeWidth={2.4} />
      <Path d="M-3.5 7q3.5 3 7 0" stroke={PALETTE.ink} strokeWidth={1.4} />
    </G>
  );
}

function Footballer(): ReactElement {
  return (
    <G>
      <Path d="M56 127 41 138 31 129M72 126l17-3 8-12" stroke={PALETTE.mediumSkin} strokeWidth={7} />
      <Path d="m62 168-5 17 3 19M82 164l14 12 16-1" stroke={PALETTE.mediumSkin} strokeWidth={9} />
      <Path d="m66 155-4 13M70 155l12 9" stroke={PALETTE.white} strokeWidth={15} />
      <Path d="m64 131 3 17" stroke={PALETTE.yellow} strokeWidth={25} />
      <Path d="m61 134 8-1-3 12" stroke={PALETTE.track} strokeWidth={2.5} />
      <Path d="m59 207 9-2M114 176l4-8" stroke={PALETTE.coral} strokeWidth={9} />
      <Head x={62} y={104} skin={PALETTE.mediumSkin}>
        <Path d="M-14 1C-19-16 0-21 16-15 15-7 2-5-8-7Z" fill={PALETTE.brownHair} />
      </Head>
      <G transform="translate(120 146)">
        <Circle r={11} fill={PALETTE.white} />
        <Path d="M0-5 5-1 3 4H-3L-5-1Z" fill={PALETTE.ink} />
        <Path d="M0-5v-5M5-1l5-2M3 4l3 4M-3 4l-3 4M-5-1l-5-2" stroke={PALETTE.ink} strokeWidth={1.2} />
      </G>
    </G>
  );
}

function Dancer(): ReactElement {
  return (
    <G>
      <Path
        d="M173 100c-22-9-26-40-4-55M191 100c22-9 26-40 4-55"
        stroke={PALETTE.lightSkin}
        strokeWidth={6.5}
      />
      <Path d="M179 140v45M188 141l19 14-20 11" stroke={PALETTE.white} strokeWidth={8} />
      <Path d="M179 181v6M191 164l-5 3" stroke={PALETTE.pink} strokeWidth={8.5} />
      <Path d="M182 104v22" stroke={PALETTE.pink} strokeWidth={22} />
      <Path
        d="M171 123q-16 3-26 15 5 7 13 3 7 8 16 3 8 6 16 0 9 5 16-3 8 4 13-3-10-12-26-15-11 4-22 0Z"
        fill={PALETTE.palePink}
      />
      <Head x={182} y={78} skin={PALETTE.lightSkin}>
        <Circle cy={-18} r={6.5} fill={PALETTE.redHair} />
        <Path d="M-15 1a15 16 0 0 1 30 0Q4-2 0-9-4-2-15 1Z" fill={PALETTE.redHair} />
      </Head>
    </G>
  );
}

function Swimmer(): ReactElement {
  return (
    <G>
      <Path d="m286 168-2 35-6-1M298 168l4 41 6 2" stroke={PALETTE.darkSkin} strokeWidth={9} />
      <Path d="m300 132 18-8 7-17M284 132l-15 8-2 12" stroke={PALETTE.darkSkin} strokeWidth={7} />
      <Path d="m286 168-.6 11M298 168l1 11M299 132l8-3M285 132l-7 3" stroke={PALETTE.mint} strokeWidth={11} />
      <Path d="M292 136v30" stroke={PALETTE.mint} strokeWidth={23} />
      <Rect x={260} y={149} width={64} height={19} rx={9.5} fill={PALETTE.coral} />
      <Path d="M275 149h10q-3 9 0 19h-10q-4-9 0-19ZM299 149h10q4 9 0 19h-10q3-9 0-19Z" fill={PALETTE.white} />
      <Head x={292} y={110} skin={PALETTE.darkSkin}>
        <Path d="M-15-3a15 14 0 0 1 30 0q-15-5-30 0Z" fill={PALETTE.mint} />
        <Path d="M-14 0h28" stroke={PALETTE.yellow} strokeWidth={2} />
        <Circle cx={-5} cy={1} r={4.2} fill={PALETTE.white} />
        <Circle cx={5} cy={1} r={4.2} fill={PALETTE.white} />
      </Head>
    </G>
  );
}

function PresenceMark({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={16} fill={PALETTE.white} fillOpacity={0.12} />
      <Circle r={11} fill={PALETTE.yellow} />
      <Path d="m-5 0 4 4 6-7" stroke={PALETTE.ink} strokeWidth={2.4} />
    </G>
  );
}

/** Three children on the bend of a running track, each marked present. It fills its parent's width. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 20 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={180} cy={520} r={332} fill={PALETTE.track} />
          {LANE_RADII.map((laneRadius) => (
            <Circle
              key={laneRadius}
              cx={180}
              cy={520}
              r={laneRadius}
              stroke={PALETTE.white}
              strokeOpacity={0.35}
            />
          ))}
          <Path
            d="M26 62v8m-4-4h8M126 40v8m-4-4h8M243 104v8m-4-4h8M340 152v6m-3-3h6M20 170h.1M130 104h.1M282 50h.1M62 44h.1M236 172h.1"
            stroke={PALETTE.lavender}
            strokeWidth={2}
          />
          <Footballer />
          <Dancer />
          <Swimmer />
          <PresenceMark x={92} y={74} />
          <PresenceMark x={236} y={48} />
          <PresenceMark x={322} y={76} />
        </G>
      </Svg>
    </View>
  );
}
