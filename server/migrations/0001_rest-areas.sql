-- Up Migration
CREATE TABLE rest_areas (
  id text PRIMARY KEY,
  name text NOT NULL,
  name_ja text NOT NULL,
  name_kana text NOT NULL,
  route text NOT NULL,
  route_ja text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  official_url text,
  active boolean NOT NULL DEFAULT true,
  sort_order integer NOT NULL,
  -- The latest change timestamp issued for this rest area. It increases strictly, in commit order.
  last_changed_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  -- Only for detecting transitions. Reads derive the status from the posts.
  announced_status text NOT NULL DEFAULT 'unknown'
    CHECK (announced_status IN ('open', 'crowded', 'full', 'closed', 'unknown')),
  -- When the weight of a report next changes; NULL while no report counts.
  next_weight_change_at timestamptz(3) DEFAULT 'epoch'
);

-- Coordinates: (c) OpenStreetMap contributors, ODbL 1.0; Umihotaru's from Japanese Wikipedia.
INSERT INTO rest_areas (id, name, name_ja, name_kana, route, route_ja, lat, lng, official_url, sort_order) VALUES
  ('daikoku', 'Daikoku', '大黒', 'だいこく', 'Bayshore Route', '湾岸線', 35.46154, 139.67957, 'https://www.shutoko-sv.jp/pa/daikoku', 10),
  ('umihotaru', 'Umihotaru', '海ほたる', 'うみほたる', 'Aqua-Line', 'アクアライン', 35.46444, 139.87444, NULL, 20),
  ('tatsumi-1', 'Tatsumi No. 1', '辰巳第一', 'たつみだいいち', 'Route 9 inbound', '9号深川線 上り', 35.64333, 139.81019, 'https://www.shutoko-sv.jp/pa/tatsumi-1', 30),
  ('tatsumi-2', 'Tatsumi No. 2', '辰巳第二', 'たつみだいに', 'Route 9 inbound', '9号深川線 上り', 35.64535, 139.81635, 'https://www.shutoko-sv.jp/pa/tatsumi-2', 40),
  ('shibaura', 'Shibaura', '芝浦', 'しばうら', 'Route 11 inbound', '11号台場線 上り', 35.64394, 139.75773, 'https://www.shutoko-sv.jp/pa/shibaura', 50),
  ('hakozaki', 'Hakozaki', '箱崎', 'はこざき', 'Route 6', '6号向島線', 35.68222, 139.78908, 'https://www.shutoko-sv.jp/pa/hakozaki', 60),
  ('oi-eastbound', 'Oi eastbound', '大井（東行き）', 'おおいひがしゆき', 'Bayshore Route', '湾岸線', 35.59332, 139.75504, 'https://www.shutoko-sv.jp/pa/oi-eastbound', 70),
  ('oi-westbound', 'Oi westbound', '大井（西行き）', 'おおいにしゆき', 'Bayshore Route', '湾岸線', 35.59412, 139.75546, 'https://www.shutoko-sv.jp/pa/oi-westbound', 80),
  ('heiwajima-inbound', 'Heiwajima inbound', '平和島（上り）', 'へいわじまのぼり', 'Route 1', '1号羽田線', 35.58654, 139.74213, 'https://www.shutoko-sv.jp/pa/heiwajima-inbound', 90),
  ('heiwajima-outbound', 'Heiwajima outbound', '平和島（下り）', 'へいわじまくだり', 'Route 1', '1号羽田線', 35.58472, 139.74356, 'https://www.shutoko-sv.jp/pa/heiwajima-outbound', 100);

-- Down Migration
DROP TABLE rest_areas;
