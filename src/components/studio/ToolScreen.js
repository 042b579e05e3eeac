import { View } from 'react-native';
import { AddButton } from '../common/AddButton';
import { FILL } from '../common/Layout';
import { Screen } from '../common/Screen';

/** A tool's page, with its add button clear of the home bar. */
export function ToolScreen({ title, addLabel, onAdd, children }) {
  return (
    <Screen title={title}>
      <View style={FILL}>
        {children}
        <AddButton label={addLabel} onPress={onAdd} />
      </View>
    </Screen>
  );
}
