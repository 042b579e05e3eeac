import { useContext } from 'react';
import WholeText from 'react-native-web/dist/exports/Text';
import InsideText from 'react-native-web/dist/exports/Text/TextAncestorContext';
import { BASE, hasAny, plainProps } from './plainProps';

export default function Text(given) {
  // A browser scales fonts by itself.
  const {
    style,
    children,
    numberOfLines,
    'aria-hidden': isHidden,
    allowFontScaling,
    maxFontSizeMultiplier,
    adjustsFontSizeToFit,
    ...props
  } = given;
  if (useContext(InsideText) || hasAny(props) || typeof children === 'object' || numberOfLines > 1)
    return <WholeText {...given} />;
  return (
    <div dir="auto" aria-hidden={isHidden} {...plainProps([BASE.text$raw, numberOfLines === 1 && BASE.oneLine, style])}>
      {children}
    </div>
  );
}
