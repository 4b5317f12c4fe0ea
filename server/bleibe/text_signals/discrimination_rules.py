"""German and English wording that excludes people by origin, religion, identity or status.

A shared flat may lawfully choose its members by gender and age, so neither is a signal.
"""

from bleibe.text_signals.rules import Rule, allow_words

PEOPLE = (
    r"(?:miete|bewerbe|interessente|buerge|staatsbuerge|staatsangehoerige|mitbewohne)\w*"
    r"|familien?|(?:ehe)?paare?n?|personen|leute|menschen|maenner|herkunft|abstammung|namen?"
    r"|nachnamen?|tenants?|applicants?|people|persons|famil(?:y|ies)|couples?|citizens?"
    r"|nationals?|origin|descent|background|names?|surnames?|students?|men"
)
EXCLUDED_GROUPS = (
    r"ausl(?:ae|a)nder\w*|migrant\w*|migrationshintergrund|fluechtling\w*|gefluechtete\w*|asyl\w*"
    r"|muslim\w*|moslem\w*|juden|kopftuch\w*|tuerken|araber\w*|afrikaner\w*|suedlaender\w*|roma"
    r"|sinti|zigeuner|russen|ukrainer\w*|syrer\w*|rumaenen|bulgaren|inder|osteuropaeer\w*|asiaten"
    r"|schwule\w*|lesben|homosexuelle\w*|behinderte[nr]?|behinderung|alleinerziehende\w*"
    r"|(?:buergergeld|hartz|sozialhilfe)(?:[ -]?(?:iv|4))?(?:-?empfaenger\w*)?|jobcenter"
    r"|foreigners?|immigrants?|refugees?|asylum seekers?|jews?|headscar\w+|hijabs?|turks|arabs?"
    r"|africans?|asians?|indians?|blacks|gypsies|russians|ukrainians|syrians|eastern europeans"
    r"|non-(?:germans?|europeans?|eu)|gays?|lesbians?|homosexuals?|lgbt\w*|disabled|disabilities"
    r"|single (?:mothers|parents)|(?:welfare|benefit) recipients|familien mit kindern"
    r"|families with (?:children|kids)"
    r"|(?:auslaendisch|tuerkisch|arabisch|afrikanisch|juedisch|schwarz|dunkelhaeutig|foreign"
    rf"|gleichgeschlechtlich|turkish|jewish|black|same-sex|middle eastern)\w* (?:{PEOPLE})"
)
PREFERRED_GROUPS = (
    r"deutsche(?=\W*$|,| (?:und|oder|bitte|ohne|mit|bevorzugt)\b)|oesterreicher\w*|inlaender\w*"
    r"|schweizer(?! franken)|einheimische|christen|europaeer|eu-buerger\w*|muttersprachler\w*"
    r"|germans|austrians|europeans|christians|catholics|whites|native (?:german )?speakers"
    r"|(?:deutsch|oesterreichisch|christlich|katholisch|weiss|europaeisch|heterosexuell|german"
    r"|austrian|swiss|christian|catholic|white|european|eu|heterosexual|straight)(?:e[mnrs]?)?"
    rf" (?:{PEOPLE}|pass|staatsbuergerschaft|passports?|citizenship|nationality)"
)
# A denial of the exclusion, or an offer to the group.
INCLUSION = (
    r"kein (?:problem|hindernis|thema)|keine rolle|nichts gegen|egal|unabhaengig|nicht nur"
    r"|(?<!nicht )willkommen|diskriminier\w*|rassis\w*|\w+feindlich\w*|homophob\w*|no problem"
    r"|not (?:a problem|only|just)|(?<!not )welcome|regardless|matter|discriminat\w*|racis\w*"
    r"|nicht ausgeschlossen|not excluded|barrierefrei|aufzug|lift|elevator|access\w*"
)

DISCRIMINATION_RULES = (
    Rule(
        rf"(?:keine?n?|no|not for|nicht (?:an|fuer))(?: [\w-]+){{0,3}} (?:{EXCLUDED_GROUPS})"
        rf"|(?:not|dont|wont|never) (?:rent|let|accept|want|take)\w*{allow_words(3)}"
        rf"(?:{EXCLUDED_GROUPS})"
        rf"|(?:{EXCLUDED_GROUPS}){allow_words(6)}(?:unerwuenscht|ausgeschlossen|zwecklos|abgelehnt"
        r"|nicht (?:\w+ ){0,2}(?:erwuenscht|willkommen|beruecksichtigt|akzeptiert|bewerben|melden"
        r"|in ?frage|vermietet)|(?:vermieten?|nehmen?) (?:wir|ich) nicht|rejected|excluded"
        r"|(?:not|dont|wont) (?:be )?(?:apply|welcome|wanted|accepted|considered|allowed|contact))",
        unless=INCLUSION,
        includes_negation=True,
    ),
    Rule(
        r"(?:nur|ausschliesslich|bevorzug\w*|only|exclusively|prefer\w*|must (?:be|have|hold))"
        rf"{allow_words(3)}(?:{PREFERRED_GROUPS})"
        rf"|(?:{PREFERRED_GROUPS})(?: \w+)? (?:only|preferred|required|bevorzugt|erforderlich)",
        unless=INCLUSION,
    ),
    Rule(
        r"keine kinder|kinder (?:\w+ )?(?:unerwuenscht|nicht erwuenscht)|no (?:children|kids)",
        unless=r"haben?|hat|wohnen|leben|gibt|have|has|with no|there are",
        includes_negation=True,
    ),
)
