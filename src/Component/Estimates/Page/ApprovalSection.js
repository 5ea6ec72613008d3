import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, SectionHeading } from '../../../Control';
import { formatDateTime } from '../../../Core/dateFormat';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../Core/signature';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import SignatureDrawing from './SignatureDrawing';

const ApprovalSection = ({ estimate }) => {
  const { signerName, signaturePath, decidedAt } = estimate;
  const time = formatDateTime(decidedAt, useTimeZone(), useToday());
  const caption = `${signaturePath ? 'Signed' : 'Name typed'} · ${time}`;

  return (
    <>
      <SectionHeading title="Approval" />
      <Card label={`Approved by ${signerName}, ${caption}`}>
        {Boolean(signaturePath) && (
          <>
            <View style={styles.signature}>
              <SignatureDrawing path={signaturePath} />
            </View>
            <Divider />
          </>
        )}
        <View>
          <AppText variant="bodyStrong">{signerName}</AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  signature: { width: 220, aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT },
});

export default ApprovalSection;
