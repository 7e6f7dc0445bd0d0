import { Component, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { t } from '../../i18n';
import { getColor } from '../../theme/colors';
import { EmptyState } from './EmptyState';
import { Fill } from './Layout';

type ErrorBoundaryProps = { children: ReactNode; onReset: () => void };

const Background = styled(Fill)`
  background-color: ${getColor('background')};
`;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Background>
        <EmptyState
          icon="bandage"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: this.resetError }}
        />
      </Background>
    );
  }
}
