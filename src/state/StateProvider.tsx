import { useEffect, type PropsWithChildren } from 'react';
import { RecoilRoot, useRecoilCallback } from 'recoil';
import type { AppRuntime } from '../runtime/startRuntime';
import { atomBindings } from './atoms';
import { RuntimeContext } from './runtimeContext';

interface StateProviderProps {
  runtime: AppRuntime;
}

function AtomSynchronizer({ runtime }: StateProviderProps) {
  const bindAtoms = useRecoilCallback(
    ({ set }) =>
      () => {
        const unsubscribes = atomBindings.map(binding => {
          const copyValue = () => binding.copyValue(runtime, set);
          // A store can change between the first render and this effect.
          copyValue();
          return binding.subscribe(runtime, copyValue);
        });
        return () => unsubscribes.forEach(unsubscribe => unsubscribe());
      },
    [runtime],
  );
  useEffect(bindAtoms, [bindAtoms]);
  return null;
}

export function StateProvider({
  runtime,
  children,
}: PropsWithChildren<StateProviderProps>) {
  return (
    <RuntimeContext value={runtime}>
      <RecoilRoot
        initializeState={({ set }) =>
          atomBindings.forEach(binding => binding.copyValue(runtime, set))
        }
      >
        <AtomSynchronizer runtime={runtime} />
        {children}
      </RecoilRoot>
    </RuntimeContext>
  );
}
