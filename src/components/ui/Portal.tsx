import { omit } from 'lodash-es';
import {
  Fragment,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../state/requiredContext';

type NodesById = Record<string, ReactNode>;

const [PortalContext, useSetNodes] =
  createRequiredContext<Dispatch<SetStateAction<NodesById>>>('PortalContext');

/** Draws portals over its children. A native `Modal` would also cover the adhan overlay. */
export function PortalHost({ children }: PropsWithChildren) {
  const [nodesById, setNodesById] = useState<NodesById>({});
  const nodes = Object.entries(nodesById);
  return (
    <PortalContext value={setNodesById}>
      <View
        aria-hidden={nodes.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {nodes.map(([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </PortalContext>
  );
}

export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const setNodes = useSetNodes();
  useLayoutEffect(
    () => setNodes(nodes => ({ ...nodes, [id]: children })),
    [id, children, setNodes],
  );
  useLayoutEffect(
    () => () => setNodes(nodes => omit(nodes, id)),
    [id, setNodes],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
