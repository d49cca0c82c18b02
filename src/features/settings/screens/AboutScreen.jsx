import FileText from "lucide-react-native/icons/file-text";
import appConfig from "../../../../app.json";
import { Card } from "../../../shared/components/Card";
import { DetailHero } from "../../../shared/components/DetailHero";
import { Mascot } from "../../../shared/components/Mascot";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { LinkRow } from "../components/LinkRow";
import credits from "../data/credits.json";

export function AboutScreen() {
  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="À propos" />
      <ScreenBody>
        <DetailHero
          picture={<Mascot size={128} />}
          title="Almacoq"
          subtitle={`Version ${appConfig.expo.version}`}
        />
        <Card className="gap-2 p-4">
          <Typography role="heading" variant="subheading">
            Vos données restent chez vous
          </Typography>
          <Typography>
            Almacoq n’a ni compte, ni serveur, ni publicité, ni mesure d’audience. Il lit vos
            contacts et votre calendrier sur le téléphone, et ne les envoie nulle part.
          </Typography>
          <Typography>
            Il ne se connecte à Internet que pour afficher une page de Wikipédia, quand vous le
            demandez. Les événements que vous créez suivent la synchronisation de votre calendrier,
            et vos réglages, la sauvegarde de votre téléphone.
          </Typography>
        </Card>
        <SectionTitle>Sources et dates des données</SectionTitle>
        <Card>
          {credits.map(({ subject, credit }) => (
            <Row key={subject} title={subject} subtitle={credit} />
          ))}
        </Card>
        <Card className="mt-5 px-4 py-1">
          <LinkRow
            routeName="Licences"
            icon={FileText}
            title="Licences"
            subtitle="Logiciels, police et icônes"
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
