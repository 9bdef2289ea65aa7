import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type NodesById = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<NodesById>> | null>(null);

/** Draws the content of each Portal above `children`. Screen readers read only the top layer. */
export function PortalHost({ children }: { children: ReactNode }) {
  const [nodesById, setNodesById] = useState<NodesById>({});
  const entries = Object.entries(nodesById);

  return (
    <PortalContext value={setNodesById}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, node], index) => (
        <View
          key={id}
          aria-hidden={index < entries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the PortalHost. They read the host's contexts, not those of the caller. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setNodesById = useContext(PortalContext);
  if (setNodesById === null) throw new Error('Portal requires a PortalHost ancestor');

  useLayoutEffect(() => {
    setNodesById((nodesById) => ({ ...nodesById, [id]: children }));
  }, [children, id, setNodesById]);

  useLayoutEffect(() => {
    return () => setNodesById(({ [id]: _removedNode, ...otherNodes }) => otherNodes);
  }, [id, setNodesById]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
