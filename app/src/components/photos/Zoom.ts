import { Animated } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

interface Size {
  width: number;
  height: number;
}

const CLOSE_UP = 2.5;
const CLOSEST = 5;
const SWIPE = 60;
const TAP_SLOP = 16;

const within = (value: number, reach: number): number =>
  Math.min(reach, Math.max(-reach, value));

/** How far a picture is enlarged and moved inside its frame. */
export class Zoom {
  readonly scale = new Animated.Value(1);
  readonly offset = new Animated.ValueXY();
  private readonly picture: Size;
  private frame: Size = { width: 0, height: 0 };
  private now = { scale: 1, x: 0, y: 0 };

  constructor(picture: Size) {
    this.picture = picture;
  }

  fitTo(frame: Size): void {
    this.frame = frame;
    this.by(1);
  }

  /** The point of the frame that is given stays still. */
  by(
    factor: number,
    atX = this.frame.width / 2,
    atY = this.frame.height / 2,
  ): void {
    const { scale, x, y } = this.now;
    const next = Math.min(CLOSEST, Math.max(1, scale * factor));
    const growth = next / scale - 1;
    this.place(
      next,
      x + (x + this.frame.width / 2 - atX) * growth,
      y + (y + this.frame.height / 2 - atY) * growth,
    );
  }

  /** Pinch and double tap zoom. A drag moves an enlarged picture, and swipes away one that is not. */
  gestures(onSwipe: (step: number) => void): ComposedGesture {
    let pinched = false;
    const swiping = (): boolean => this.now.scale === 1 && !pinched;
    return Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => {
          pinched = true;
          this.by(scaleChange, focalX, focalY);
        }),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(TAP_SLOP)
        .onStart(({ x, y }) =>
          this.by(this.now.scale > 1 ? 0 : CLOSE_UP, x, y),
        ),
      Gesture.Pan()
        .runOnJS(true)
        .onBegin(() => {
          pinched = false;
        })
        .onChange(({ changeX, changeY, translationX }) => {
          if (swiping()) this.offset.setValue({ x: translationX, y: 0 });
          else
            this.place(
              this.now.scale,
              this.now.x + changeX,
              this.now.y + changeY,
            );
        })
        .onEnd(({ translationX }) => {
          this.by(1);
          if (swiping() && Math.abs(translationX) > SWIPE)
            onSwipe(-Math.sign(translationX));
        }),
    );
  }

  /** Keeps the picture's edges from coming inside the frame's. */
  private place(scale: number, x: number, y: number): void {
    const { frame, picture } = this;
    const shown =
      scale *
      Math.min(frame.width / picture.width, frame.height / picture.height);
    const overhang = (side: keyof Size): number =>
      Math.max(0, (picture[side] * shown - frame[side]) / 2);
    this.now = {
      scale,
      x: within(x, overhang('width')),
      y: within(y, overhang('height')),
    };
    this.scale.setValue(scale);
    this.offset.setValue(this.now);
  }
}
