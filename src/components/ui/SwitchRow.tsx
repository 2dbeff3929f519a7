import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Switch } from './Switch';
import { TitleBlock } from './TitleBlock';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <Switch
      label={title}
      hint={subtitle}
      value={value}
      onChange={onChange}
      isDisabled={isDisabled}
    >
      {icon && <Icon icon={icon} />}
      {leading}
      <TitleBlock title={title} subtitle={subtitle} />
    </Switch>
  );
}
