import HomeRedirect from '../components/HomeRedirect';
import SiteNameForm from '../components/sites/SiteNameForm';
import { useSiteIfSelected } from '../hooks/useSite';

const SiteRenameScreen = ({ route }) => {
  const site = useSiteIfSelected(route.params.siteId);

  return site ? <SiteNameForm site={site} /> : <HomeRedirect />;
};

export default SiteRenameScreen;
