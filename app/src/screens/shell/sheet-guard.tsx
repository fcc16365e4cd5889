import { Component, type ReactNode } from 'react';

import { TaskFailure } from '../../components/backup/task-result';
import { problemMessage } from '../../data/problem-message';

interface Props {
  children: ReactNode;
}

interface State {
  failure?: { error: unknown };
  content?: ReactNode;
}

/** Shows a sheet's failure inside the sheet, which can then be closed as ever. */
export class SheetGuard extends Component<Props, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  /** Another sheet may take this one's place without closing it. */
  static getDerivedStateFromProps({ children }: Props, { content }: State): State | null {
    return children === content ? null : { content: children, failure: undefined };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    return failure ? <TaskFailure message={problemMessage(failure.error)} /> : this.props.children;
  }
}
