import type {Lexicon} from '../schema';

/** Each line holds expressions that a citizen uses for the same thing. */
const GROUPS = `
2ª via, segunda via, reimpressão, reemissão, nova via
carnê, boleto, guia de pagamento, guia de recolhimento, guia, DAM
IPTU, imposto predial, imposto da casa, imposto do terreno
ISS, ISSQN, imposto sobre serviços
ITBI, imposto de transmissão, imposto de compra de imóvel
COSIP, CIP, taxa de iluminação, contribuição de iluminação
taxa de lixo, taxa de coleta, taxa de resíduos
nada consta, certidão negativa, CND, certidão de quitação, regularidade fiscal
dívida, débito, pendência, conta atrasada, imposto atrasado
parcelar, negociar, renegociar, dividir, acordo, Refis
isenção, não pagar, dispensa de pagamento, gratuidade
restituição, devolução, reembolso, ressarcimento, dinheiro de volta
recurso, recorrer, contestar, impugnação, defesa
nota fiscal, NFS-e, NFSe, nota eletrônica, nota de serviço
titularidade, nome do proprietário, dono, passar para o nome
imóvel, casa, apartamento, terreno, lote
habite-se, conclusão de obra, carta de habitação, auto de conclusão
alvará, licença
construção, construir, obra, edificação
demolição, demolir, derrubar
regularizar, legalizar
empresa, firma, negócio, comércio, loja, estabelecimento, pessoa jurídica
MEI, microempreendedor
abrir empresa, inscrição municipal, cadastro mobiliário
encerrar, fechar, dar baixa, cancelar
ambulante, camelô, vendedor de rua
poste apagado, lâmpada queimada, luz da rua, rua escura, iluminação pública, poste sem luz, rua sem luz, falta de luz
luz, iluminação
buraco, tapa-buraco, asfalto, pavimentação, recapeamento
bueiro, boca de lobo, galeria pluvial, ralo da rua
alagamento, enchente, inundação
deslizamento, desabamento, barranco
calçada, passeio público
lixo, resíduo
lixeiro, caminhão do lixo, coleta domiciliar, coleta de lixo
reciclagem, coleta seletiva, reciclável
cata-treco, cata-bagulho, móveis velhos, sofá velho, volumosos
entulho, resto de obra, resíduos da construção
mato, capina, roçada, terreno baldio
poda, galho, aparar
corte de árvore, supressão de árvore, remoção de árvore
barulho, som alto, ruído, poluição sonora, perturbação do sossego
cachorro, cão, cães, cadela
animal, pet, bicho
castração, esterilização
dengue, mosquito, Aedes, água parada
rato, roedor, desratização
posto de saúde, postinho, UBS, unidade básica de saúde
cartão do SUS, cartão nacional de saúde, CNS
remédio, medicamento, farmácia
vacina, imunização
dentista, odontológico, saúde bucal, dor de dente
grávida, gestante, pré-natal
psicólogo, saúde mental, CAPS
creche, educação infantil, berçário, escolinha
escola, colégio
aluno, estudante
supletivo, EJA, jovens e adultos
perua escolar, van escolar, ônibus escolar, transporte escolar
ônibus, transporte coletivo, transporte público
passe, cartão de transporte, bilhete, carteirinha de ônibus
carro, veículo, automóvel
multa, infração, autuação
motorista, condutor
zona azul, estacionamento rotativo, área azul
lombada, quebra-molas, redutor de velocidade
semáforo, sinaleira, farol, sinal de trânsito
idoso, terceira idade
PcD, deficiente, pessoa com deficiência, cadeirante
CadÚnico, Cadastro Único
cesta básica, auxílio alimentação
casa própria, moradia, habitação, casa popular
morador de rua, situação de rua
enterro, sepultamento, funeral, velório
túmulo, jazigo, sepultura
emprego, trabalho
curso, capacitação, qualificação, treinamento
reclamar, reclamação, queixa, ouvidoria
agendar, marcar
alterar, mudar, trocar, atualizar, corrigir
cadastro, inscrição, registro
consultar, ver, acompanhar, buscar, procurar
solicitar, pedir, pedido, requerer, obter, tirar
emitir, emissão, imprimir, gerar, tirar
consertar, conserto, arrumar, reparo, manutenção
`;

export const MUNICIPAL_LEXICON: Lexicon = GROUPS.trim()
  .split('\n')
  .map(line => line.split(', '));
