import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useToastOnError } from '../../../hooks/use-task';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  url: string;
}

export function LinkRow({ url, ...props }: LinkRowProps): ReactElement {
  const runTask = useToastOnError();
  return (
    <ListRow
      {...props}
      role="link"
      accessory={<Icon icon={ExternalLink} color="muted" />}
      onPress={() => runTask(() => Linking.openURL(url))}
    />
  );
}
