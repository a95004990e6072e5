import { View } from 'react-native';

import type { CardsLayout } from '@/domain/layout/cards';
import type { Picks } from '@/domain/picks';
import type { Option } from '@/types/question.types';

import { AnswerCard, CARD_EDGE, type Spotlight } from './AnswerCard';
import { labelOf } from './FaceView';

interface Props extends Spotlight {
  options: Option[];
  layout: CardsLayout;
  picks: Picks;
  picksMany: boolean;
  onTap: (option: number) => void;
}

export function ChoiceCards({ options, layout, picks, picksMany, lit, pointed, onTap }: Props) {
  return (
    <View role={picksMany ? 'group' : 'radiogroup'} style={{ height: layout.height }}>
      {options.map((option, index) => {
        const rect = layout.cards[index];
        const isPicked = picks.includes(index);
        return (
          rect && (
            <AnswerCard
              key={index}
              testID={`option-${option.value}`}
              role={picksMany ? 'checkbox' : 'radio'}
              aria-label={labelOf(option, 'option', index)}
              aria-checked={isPicked}
              face={option}
              faceSize={layout.face}
              rect={rect}
              isPicked={isPicked}
              hasTick={isPicked}
              isLit={lit === index}
              isPointed={pointed === index}
              style={{ paddingHorizontal: layout.padding - CARD_EDGE }}
              onPress={() => onTap(index)}
            />
          )
        );
      })}
    </View>
  );
}
