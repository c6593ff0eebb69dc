import { Icon } from './Icon';
import { TextBox, type TextBoxProps } from './TextBox';

export function SearchBox(props: TextBoxProps) {
  return (
    <TextBox
      isCompact
      placeholder={props.label}
      leading={<Icon name="magnify" color="textCaption" />}
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
