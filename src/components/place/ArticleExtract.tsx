import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { USER_AGENT } from '../../config';
import type { ArticleState } from '../../hooks/useArticle';
import { useOnline } from '../../hooks/useOnline';
import { themed } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { WebLink } from './WebLink';

interface ArticleExtractProps {
  article: ArticleState;
  placeName: string;
}

export function ArticleExtract({
  article,
  placeName,
}: ArticleExtractProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('tours');
  const online = useOnline();
  const [pictureFailed, setPictureFailed] = useState(false);
  if (typeof article === 'string') {
    return (
      <AppText
        variant="note"
        tone="secondary"
        aria-live="polite"
        testID="article-status"
      >
        {t(`article.${article}`)}
      </AppText>
    );
  }
  const { summary, imageUrl, articleUrl } = article;
  return (
    <View testID="article">
      {imageUrl !== null && online && !pictureFailed && (
        <Image
          testID="article-picture"
          alt={t('article.picture', { name: placeName })}
          source={{ uri: imageUrl, headers: { 'User-Agent': USER_AGENT } }}
          onError={() => setPictureFailed(true)}
          style={styles.picture}
        />
      )}
      <AppText>{summary}</AppText>
      <WebLink
        testID="article-link"
        label={t('article.credit')}
        url={articleUrl}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  picture: {
    aspectRatio: 2,
    marginBottom: space.gutter,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
}));
