import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { modesAt, offersWalkUps } from '../../utils/visit/setting';
import { Badge, Button, Choices, Icon, Tappable } from '../common';
import Tray from './Tray';

function Tool({ icon, label, on = false, onPress, children, ...pressable }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-14 min-w-14 grow items-center justify-center rounded-xl px-1 active:opacity-60 ${on ? 'bg-accent' : ''}`}
      {...pressable}
    >
      <Icon name={icon} color={on ? 'night' : 'ink'} />
      <Text
        className={`text-center text-sm font-semibold ${on ? 'text-night' : 'text-ink'}`}
      >
        {label}
      </Text>
      {children}
    </Tappable>
  );
}

export default function Controls({ camera, status, checkIn }) {
  const { t } = useTranslation('door');
  const { actions, mode, setMode, setting } = checkIn;
  const { flagged } = status;
  const modes = modesAt(status);
  return (
    <Tray>
      <View className="gap-2 p-3">
        {modes.length > 1 && (
          <Choices
            label={t('modes.label')}
            options={modes.map(value => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
        )}
        <View className="flex-row flex-wrap">
          {camera.isOn && (
            <Tool
              icon={camera.torch ? 'flashlight' : 'flashlight-outline'}
              label={t('torch')}
              role="switch"
              aria-checked={camera.torch}
              on={camera.torch}
              onPress={() => camera.setTorch(!camera.torch)}
            />
          )}
          {camera.count > 1 && (
            <Tool
              icon="camera-reverse-outline"
              label={t('camera.switch', { number: camera.number })}
              aria-label={t('camera.switchLabel', {
                number: camera.number,
                total: camera.count,
              })}
              onPress={camera.switchToNext}
            />
          )}
          <Tool
            icon="image-outline"
            label={t('picture')}
            onPress={actions.scanPicture}
          />
          <Tool
            icon="time-outline"
            label={t('recent.open')}
            {...(flagged > 0 && {
              'aria-label': t('recent.openFlagged', { count: flagged }),
            })}
            meaning="recent"
            onPress={() => actions.openPanel('recent')}
          >
            {flagged > 0 && (
              <View className="absolute left-1/2 top-0 ml-2">
                <Badge tone="bad" label={flagged} />
              </View>
            )}
          </Tool>
          {offersWalkUps(status, setting) && (
            <Tool
              icon="person-add-outline"
              label={t('walkUp.short')}
              onPress={() => actions.openPanel('walkUp')}
            />
          )}
        </View>
        <Button
          look="accent"
          icon="search"
          label={t('search.open')}
          onPress={() => actions.openPanel('search')}
        />
      </View>
    </Tray>
  );
}
