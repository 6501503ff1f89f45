import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { Glass } from '@/src/components/ui/glass';
import { Divider } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';

/** A heading over a card, with a hairline between the card's children. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2.5">
      {!!title && (
        <Text role="heading" aria-level={2} variant="section" className="px-1">
          {title}
        </Text>
      )}
      <Glass>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Glass>
    </View>
  );
}
