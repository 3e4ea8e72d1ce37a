import { useTranslation } from 'react-i18next';
import { Row } from './Flex';
import { Glyph } from './Glyph';

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('job.stars', { count })}
    >
      {[1, 2, 3, 4, 5].map(star => (
        <Glyph
          key={star}
          name={star <= count ? 'star' : 'star-outline'}
          color="amber"
        />
      ))}
    </Row>
  );
}
