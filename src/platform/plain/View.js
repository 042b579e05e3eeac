import WholeView from 'react-native-web/dist/exports/View';
import { BASE, hasAny, plainProps } from './plainProps';

export default function View({ style, children, ...props }) {
  if (hasAny(props))
    return (
      <WholeView style={style} {...props}>
        {children}
      </WholeView>
    );
  return <div {...plainProps([BASE.view$raw, style])}>{children}</div>;
}
