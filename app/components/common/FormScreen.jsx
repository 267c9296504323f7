import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import FormField from './FormField';
import Screen from './Screen';

// Leaves the title of the field's section in view too.
const ROOM_ABOVE = 72;

const RevealContext = createContext(() => {});

/** Holds a field, which a `FormScreen` scrolls to if it is the first wrong one. */
export function Revealed({ isWrong, children }) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (isWrong) reveal(view.current);
  }, [isWrong, reveal]);
  return (
    <View ref={view} collapsable={false} className="gap-1">
      {children}
    </View>
  );
}

export function RevealedField({ form, name, ...input }) {
  const isWrong =
    form.submitCount > 0 && Boolean(form.getFieldMeta(name).error);
  return (
    <Revealed isWrong={isWrong}>
      <FormField form={form} name={name} {...input} />
    </Revealed>
  );
}

/** A `Screen` that shows the first wrong field after each try to submit `form`. */
export default function FormScreen({ form: { submitCount }, ...screen }) {
  const scroll = useRef(null);
  const reveal = useMemo(() => {
    let isDue = submitCount > 0;
    return view => {
      if (!isDue) return;
      isDue = false;
      view.measureLayout(scroll.current.getInnerViewRef(), (x, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
      );
    };
  }, [submitCount]);
  return (
    <RevealContext.Provider value={reveal}>
      <Screen scrollRef={scroll} {...screen} />
    </RevealContext.Provider>
  );
}
