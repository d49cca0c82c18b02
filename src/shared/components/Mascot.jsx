import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

const BLUE = "#3558E6";
const NAVY = "#1F3AAE";
const PALE_BLUE = "#DDE4FF";
const RED = "#F0434F";
const YELLOW = "#FFB629";
const PINK = "#EE5C9F";
const WHITE = "#FFFFFF";
const INK = "#1D2030";
const ROUND_STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

function Comb({ pose }) {
  const circles =
    pose === "party"
      ? [
          [66, 50, 12],
          [80, 41, 13],
        ]
      : [
          [69, 46, 13],
          [87, 35, 16],
          [106, 45, 13],
        ];
  return circles.map(([cx, cy, r]) => <Circle key={cx} cx={cx} cy={cy} r={r} fill={RED} />);
}

function Eyes({ pose }) {
  if (pose === "sleep") {
    return (
      <Path d="M62 92q8 8 16 0M92 92q8 8 16 0" stroke={WHITE} strokeWidth={4} {...ROUND_STROKE} />
    );
  }
  const [leftPupilX, rightPupilX] = pose === "search" ? [67, 95] : [72.5, 97.5];
  return (
    <G>
      <Ellipse cx={71} cy={90} rx={10} ry={12.5} fill={WHITE} />
      <Ellipse cx={99} cy={90} rx={10} ry={12.5} fill={WHITE} />
      <Ellipse cx={leftPupilX} cy={91} rx={5.5} ry={8} fill={INK} />
      <Ellipse cx={rightPupilX} cy={91} rx={5.5} ry={8} fill={INK} />
    </G>
  );
}

const ACCESSORIES = {
  idle: null,
  sleep: (
    <Path
      d="M136 40h12l-12 14h12M156 20h9l-9 11h9"
      stroke="#9DB0FF"
      strokeWidth={3.5}
      {...ROUND_STROKE}
    />
  ),
  search: (
    <G>
      <Path d="M38 132l14 18" stroke={YELLOW} strokeWidth={7} {...ROUND_STROKE} />
      <Circle
        cx={27}
        cy={117}
        r={17}
        fill={PALE_BLUE}
        fillOpacity={0.85}
        stroke={YELLOW}
        strokeWidth={5}
      />
    </G>
  ),
  party: (
    <G>
      <G transform="rotate(18 106 50)">
        <Path d="M106 12l20 45q-20 8-40 0z" fill={YELLOW} />
        <Path d="M99 28l17 7 5 11-26-10z" fill={WHITE} />
        <Circle cx={106} cy={12} r={6} fill={PINK} />
      </G>
      <Circle cx={24} cy={62} r={4} fill={PINK} />
      <Rect
        x={34}
        y={28}
        width={10}
        height={5}
        rx={2}
        transform="rotate(-30 39 30)"
        fill="#35B98C"
      />
      <Circle cx={150} cy={34} r={4} fill={YELLOW} />
      <Rect
        x={168}
        y={44}
        width={10}
        height={5}
        rx={2}
        transform="rotate(35 173 46)"
        fill="#A37BEA"
      />
    </G>
  ),
};

/** The rooster. `pose` is "idle", "party", "sleep" or "search". */
export function Mascot({ pose = "idle", size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" testID={`mascot-${pose}`} aria-hidden>
      <Ellipse cx={96} cy={190} rx={44} ry={5.5} fill={BLUE} fillOpacity={0.14} />
      <Path d="M80 166v19h-9M108 166v19h-9" stroke={YELLOW} strokeWidth={5.5} {...ROUND_STROKE} />
      <Ellipse cx={152} cy={98} rx={14} ry={36} transform="rotate(18 152 98)" fill={NAVY} />
      <Ellipse cx={163} cy={113} rx={13} ry={33} transform="rotate(46 163 113)" fill={PALE_BLUE} />
      <Ellipse cx={164} cy={132} rx={12} ry={29} transform="rotate(76 164 132)" fill={RED} />
      <Comb pose={pose} />
      <Path
        d="M88 48c30 0 46 22 50 48 2 12 14 18 14 34 0 26-26 42-58 42-34 0-58-20-58-56 0-38 18-68 52-68z"
        fill={BLUE}
      />
      <Path d="M106 124q16-6 32 0-2 26-20 26-13 0-12-26z" fill={NAVY} />
      <Eyes pose={pose} />
      <Ellipse cx={81} cy={122} rx={5.5} ry={9} fill={RED} />
      <Ellipse cx={89} cy={121} rx={5} ry={8} fill={RED} />
      <Path d="M74 106q11-9 22 0-5 12-11 12t-11-12z" fill={YELLOW} />
      {ACCESSORIES[pose]}
    </Svg>
  );
}
