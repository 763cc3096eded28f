import { LIMITS } from '@attendance/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { Input } from './Input';

const DEBOUNCE_MS = 200;

interface SearchInputProps {
  label: string;
  /** Called after a pause in typing. It must be a stable function, such as a state setter. */
  onSearch: (text: string) => void;
}

export function SearchInput({ label, onSearch }: SearchInputProps): ReactElement {
  const common = useCommonMessages();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Input
      label={label}
      placeholder={label}
      icon={Search}
      role="searchbox"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      value={text}
      onChangeText={setText}
      trailing={
        text !== '' && (
          <IconButton icon={X} color="muted" label={common('clear')} onPress={() => setText('')} />
        )
      }
    />
  );
}
