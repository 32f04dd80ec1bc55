import { ThemePicker } from '../../../components/domain/ThemePicker';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useChangeProfile, useProfile } from '../../../hooks/useProfile';
import { profileSchema } from '../../../rules/records/profile';

const STEP = 2;

export function Appearance() {
  const { readerFontSize, theme } = useProfile();
  const changeProfile = useChangeProfile();
  const current = `Size ${readerFontSize}`;
  useAnnouncement(current);

  const stepTo = (size: number) => ({
    repeats: true,
    disabled: !profileSchema.shape.readerFontSize.safeParse(size).success,
    onPress: () => changeProfile({ readerFontSize: size }),
  });

  return (
    <>
      <Card>
        <Row>
          <Button label="Smaller text" icon="remove" iconOnly {...stepTo(readerFontSize - STEP)} />
          <Column fill>
            <Text role="status" variant="strong" centered>
              {current}
            </Text>
          </Column>
          <Button label="Larger text" icon="add" iconOnly {...stepTo(readerFontSize + STEP)} />
        </Row>
      </Card>
      <ThemePicker value={theme} onChange={(chosen) => changeProfile({ theme: chosen })} />
    </>
  );
}
