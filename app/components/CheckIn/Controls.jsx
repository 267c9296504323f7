import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MODES } from '../../hooks/door/useCheckInMode';
import { Badge, Button, Choices, Icon, Tappable } from '../common';
import Tray from './Tray';

function Tool({ icon, label, on = false, onPress, children, ...pressable }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-14 flex-1 items-center justify-center rounded-xl px-1 active:opacity-60 ${on ? 'bg-accent' : ''}`}
      {...pressable}
    >
      <Icon name={on ? icon : `${icon}-outline`} color={on ? 'night' : 'ink'} />
      <Text
        className={`text-center text-sm font-semibold ${on ? 'text-night' : 'text-ink'}`}
      >
        {label}
      </Text>
      {children}
    </Tappable>
  );
}

function Controls({
  mode,
  onMode,
  torch,
  onTorch,
  flagged,
  onPanel,
  onPicture,
}) {
  const { t } = useTranslation('door');
  return (
    <Tray>
      <View className="gap-2 p-3">
        <Choices
          label={t('modes.label')}
          options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={onMode}
        />
        <View className="flex-row gap-2">
          {onTorch && (
            <Tool
              icon="flashlight"
              label={t('torch')}
              role="switch"
              aria-checked={torch}
              on={torch}
              onPress={() => onTorch(!torch)}
            />
          )}
          <Tool icon="image" label={t('picture')} onPress={onPicture} />
          <Tool
            icon="time"
            label={t('recent.open')}
            {...(flagged > 0 && {
              'aria-label': t('recent.openFlagged', { count: flagged }),
            })}
            onPress={() => onPanel('recent')}
          >
            {flagged > 0 && (
              <View className="absolute left-1/2 top-0 ml-2">
                <Badge tone="bad" label={flagged} />
              </View>
            )}
          </Tool>
        </View>
        <Button
          look="accent"
          icon="search"
          label={t('search.open')}
          onPress={() => onPanel('search')}
        />
      </View>
    </Tray>
  );
}

export default memo(Controls);
