import { Image } from 'expo-image';

const POSES = {
  greet: require('@/assets/mascot/greet.svg'),
  rest: require('@/assets/mascot/rest.svg'),
  celebrate: require('@/assets/mascot/celebrate.svg'),
};

export type MascotPose = keyof typeof POSES;

/** A capybara, who is never sad about a result. */
export function Mascot({ pose, size }: { pose: MascotPose; size: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={POSES[pose]}
      contentFit="contain"
      style={{ width: size, height: size, alignSelf: 'center' }}
    />
  );
}
