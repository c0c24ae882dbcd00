import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';

interface Props {
  title: string;
  children: ReactNode;
}

export function ChartPanel({ title, children }: Props): ReactElement {
  return (
    <Panel>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {children}
    </Panel>
  );
}
