import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon } from './Icon';
import { FILL } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';
import { useIsTight } from './useIsTight';

/**
 * A line of a list or of a flush card: an `icon` or `leading` element, a title over a detail, then a value.
 * With `onPress` it shows a chevron, or a tick box if it has `isChosen`. `action` is a second control beside it.
 * A title that `isUncut` takes all the lines it needs, for names that may differ only at their ends.
 */
export function Row({ title, detail, value, icon, leading, isChosen, isUncut, action, indent = 0, ...props }) {
  const styles = useStyles();
  const isChoice = isChosen !== undefined;
  const isTight = useIsTight();
  const shownValue = value ? (
    <Txt color="muted" lines={2} style={!isTight && styles.value}>
      {value}
    </Txt>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={20} color="plum" />}
      <View style={FILL}>
        <Txt variant="value" color={isChosen ? 'plum' : 'text'} lines={isUncut ? undefined : 2}>
          {title}
        </Txt>
        {detail ? (
          <Txt color="muted" lines={2}>
            {detail}
          </Txt>
        ) : null}
        {isTight && shownValue}
      </View>
      {!isTight && shownValue}
      {isChoice && (
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isChosen ? 'plum' : 'outline'}
        />
      )}
      {props.onPress && !isChoice && !action && <Icon name="chevron-forward" size={14} color="muted" />}
    </>
  );
  const style = [styles.main, { paddingLeft: 16 + indent * 20 }];
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touch
          label={[title, detail, value].filter(Boolean).join(', ')}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChosen}
          style={style}
          {...props}
        >
          {content}
        </Touch>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 52,
    paddingRight: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  action: { paddingRight: 8 },
}));
