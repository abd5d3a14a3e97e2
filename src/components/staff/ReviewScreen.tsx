import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useIsLargeText } from '../../theme';
import { Screen } from '../common';

interface ReviewScreenProps extends PropsWithChildren {
  effects: ReactNode;
  sendButton: ReactNode;
  /** Each new value scrolls to the top, where the children explain it. */
  sendError: Error | null;
}

/** The layout shared by the reviews of an order and of a broadcast. */
export function ReviewScreen({
  effects,
  sendButton,
  sendError,
  children,
}: ReviewScreenProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (sendError) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [sendError]);

  return (
    <Screen
      title={t('staff.review.title')}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {!isLargeText && effects}
          {sendButton}
        </>
      }
    >
      {children}
      {/* With large text, the footer would otherwise cover half of the screen. */}
      {isLargeText && effects}
    </Screen>
  );
}
